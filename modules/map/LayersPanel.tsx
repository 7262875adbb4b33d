type Props = { onClose(): void };

export function LayersPanel(_props: Props): null {
  return null;
}
