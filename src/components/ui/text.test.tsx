import { render, screen } from '@testing-library/react-native';

import { Text } from './text';

test('nested text sets no alignment of its own', () => {
  render(
    <Text align="center" testID="paragraph">
      <Text testID="span">3</Text> posts
    </Text>,
  );

  expect(screen.getByTestId('paragraph')).toHaveStyle({ textAlign: 'center' });
  expect(screen.getByTestId('span')).not.toHaveStyle({ textAlign: 'left' });
});
