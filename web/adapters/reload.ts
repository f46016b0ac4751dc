/** Reloads the page only if the server responds, so that the browser's error page never replaces the running app. */
export async function reloadIfReachable(): Promise<void> {
  const response = await fetch(location.href, {method: 'HEAD'}).catch(
    () => null,
  );
  if (response?.ok) {
    location.reload();
  }
}
