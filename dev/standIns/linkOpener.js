/** @returns {import("~/device/types").LinkOpener} */
export function createLinkOpener(store) {
  async function recordLink(link) {
    store.setState((state) => ({ openedLinks: [...state.openedLinks, link] }));
  }

  return {
    openSettings: (page) => recordLink(`settings:${page}`),
    openMapsApp: ({ lat, lng }) => recordLink(`maps:${lat},${lng}`),
    shareUrl: (url) => recordLink(`share:${url}`),
    openUrl: (url) => recordLink(`url:${url}`),
  };
}
