/** Turns the item's guest link on, and returns its path in the API. */
export async function createGuestLink(client, item) {
  const { body } = await client.put(`/items/${item.id}/guest-link`).expect(200);
  return new URL(body.url).pathname.replace('/app', '');
}
