import { screen } from '@testing-library/react-native';

/** Lists the visible texts that React mounted or rendered again during `action`. */
export async function listTextsRenderedBy(action: () => Promise<void>) {
  // An element keeps its props object until it renders again.
  const previousProps = new Set(screen.getAllByText(/./).map((element) => element.props));
  await action();
  return screen
    .getAllByText(/./)
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.props.children);
}
