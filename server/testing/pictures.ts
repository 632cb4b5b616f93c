import sharp from "sharp";

export function blankPicture(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

export function fileForm(bytes) {
  const form = new FormData();
  form.append("file", new Blob([bytes]), "photo.jpg");
  return form;
}

/** Uploads a small photo as this client, and gives its id. */
export async function uploadPhoto(client) {
  return (await client.ok.post("/photos", fileForm(await blankPicture().jpeg().toBuffer()))).id;
}
