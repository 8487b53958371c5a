import { screen } from '@testing-library/react-native';

/** Returns the first line of each post in History, from the top. */
export function getHistoryTitles() {
  const detailsPattern = /, (LinkedIn|X) · .*$/;
  return screen
    .queryAllByLabelText(detailsPattern)
    .map((row) => String(row.props.accessibilityLabel).replace(detailsPattern, ''));
}
