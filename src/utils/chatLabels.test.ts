import {prefixChannelName} from './chatLabels';

test.each([
  ['depot', '# depot'],
  ['#depot', '#depot'],
])('the channel "%s" is shown with one number sign', (name, expected) => {
  expect(prefixChannelName(name)).toBe(expected);
});
