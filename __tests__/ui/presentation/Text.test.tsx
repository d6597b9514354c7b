import { render, screen } from '@testing-library/react-native';

import { Text } from '~/ui/presentation/Text';

describe('Text', () => {
  it.each([
    ['Door side', 'Roboto_400Regular'],
    ['جهة الباب', 'NotoSansArabic_400Regular'],
    ['Room غرفة', 'NotoSansArabic_400Regular'],
  ])('sets "%s" in %s', (content, fontFamily) => {
    render(<Text>{content}</Text>);
    expect(screen.getByText(content)).toHaveStyle({ fontFamily });
  });
});
