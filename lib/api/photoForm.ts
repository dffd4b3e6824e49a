export async function photoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native streams a file from its address, which the DOM's types do not know.
  // The server goes by its bytes, whatever it is called.
  form.append("photo", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
  return form;
}
