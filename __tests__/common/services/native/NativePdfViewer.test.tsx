import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfViewer } from '~/common/services/native/NativePdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

it('passes the file and the error handler to the native view', () => {
  const onError = jest.fn();

  render(<NativePdfViewer uri="file:///report.pdf" onError={onError} />);

  expect(jest.mocked(Pdf).mock.lastCall?.[0]).toMatchObject({
    source: { uri: 'file:///report.pdf' },
    onError,
  });
});
