import {LAYOUT_KIND} from '../../services/dashboards/dashboardsService';
import {COMMENT_KIND} from '../../services/documents/commentsService';
import {getRefusalReason} from './refusalReasons';

test.each([
  [COMMENT_KIND.name, 'The document is no longer available.'],
  [LAYOUT_KIND.name, 'The dashboard is no longer available.'],
])('not_found for an entry of kind %s names the missing item', (kind, expected) => {
  expect(getRefusalReason({kind, errorCode: 'not_found'})).toBe(expected);
});
