import { screen } from '@testing-library/react-native';
import { BlurBackground } from '../../src/adapters/BlurBackground';
import { renderThemed } from '../helpers/render-themed';

jest.mock('@react-native-community/blur', () => ({ BlurView: 'BlurView' }));

test.each([
  ['light', 'xlight'],
  ['dark', 'dark'],
])("the blur follows the app's %s appearance", (appearance, expected) => {
  renderThemed(<BlurBackground />, { appearance });

  expect(screen.root.findByType('BlurView').props.blurType).toBe(expected);
});
