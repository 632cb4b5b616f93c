export function textFile(text: string, name: string): File {
  return new File([text], name);
}
