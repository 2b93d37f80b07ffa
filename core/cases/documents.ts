/** Whether a list of media types, which may hold wildcards such as `image/*`, takes this one. */
export function acceptsType(mimeTypes: readonly string[], mime: string): boolean {
  return [mime, mime.replace(/\/.*/, '/*'), '*/*'].some((type) => mimeTypes.includes(type));
}
