import {fireEvent, render, screen} from '@testing-library/react-native';
import EvidencePackCard from '@screens/MainStack/Reports/EvidencePackCard';
import {useFileExport} from '@utils/Hooks/useFileExport';

jest.mock('@utils/Hooks/useFileExport', () => ({useFileExport: jest.fn()}));
jest.mock('@utils/Hooks/useSiteTimeZone', () => ({useSiteTimeZone: jest.fn()}));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({bottom: 0}),
}));
jest.mock('@providers/ThemeProvider', () => {
  const theme = require('@constants/themes').THEMES.light;
  return {useTheme: () => theme, useStyles: buildStyles => buildStyles(theme)};
});

afterEach(() => jest.useRealTimers());

test('one tap exports the last 12 months', () => {
  jest.useFakeTimers({now: new Date(2024, 5, 15, 12)});
  const exportFile = jest.fn();
  useFileExport.mockReturnValue({exportFile, isExporting: false});
  render(<EvidencePackCard asset={{id: 'asset-1', assetTag: 'PT-008'}} />);

  fireEvent.press(screen.getByText('Share evidence pack'));

  expect(exportFile).toHaveBeenCalledWith({
    url: '/assets/asset-1/evidence.pdf',
    params: {startDate: '2023-06-16', endDate: '2024-06-15'},
    fileName: 'kitproof-evidence-PT-008-2023-06-16-to-2024-06-15.pdf',
  });
});
