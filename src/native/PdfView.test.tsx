import {fireEvent, render, screen} from '@testing-library/react-native';
import PdfView from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test.each([
  ['Password required or incorrect password.', 'password_required'],
  ['Load pdf failed. path=/cache/report.pdf', 'unreadable'],
])('translates the error "%s" to %s', (message, expected) => {
  const onError = jest.fn();
  render(<PdfView path="/cache/report.pdf" onError={onError} />);

  fireEvent(screen.UNSAFE_getByType('Pdf'), 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith(expected);
});
