type Props = { onOpen(): void };

export function ApproachBar(_props: Props): null {
  return null;
}
