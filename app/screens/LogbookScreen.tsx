export function LogbookScreen(): null {
  return null;
}
