import {describeIpRange, validateIpRange} from './ipRanges';

test.each(['203.0.113.7', ' 10.0.0.0 / 8 ', '0.0.0.0/0', '2001:DB8::/32', '::1'])('%j is accepted', text => {
  expect(validateIpRange(text)).toBeUndefined();
});

test.each(['', 'office', '203.0.113', '203.0.113.256', '1.2.3.4.5', '1.2.3.4/33', '1.2.3.4:80', '::1/129'])(
  '%j is refused',
  text => {
    expect(validateIpRange(text)).toBeDefined();
  },
);

test.each([
  ['203.0.113.7/32', '1 IPv4 address'],
  ['10.0.0.0/16', '65,536 IPv4 addresses'],
  ['2001:db8::/32', 'IPv6 network'],
  ['0.0.0.0/0', 'Every IPv4 address'],
])('%s is described as "%s"', (cidr, expected) => {
  expect(describeIpRange(cidr)).toBe(expected);
});
