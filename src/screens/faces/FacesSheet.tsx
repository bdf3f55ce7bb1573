export function FacesSheet() {
  return null;
}
