const TITLE_LINK_PREFIX = 'dueout://title/';

export function buildTitleLink(itemId: string): string {
  return TITLE_LINK_PREFIX + encodeURIComponent(itemId);
}

/** Returns the route of a link made by buildTitleLink, or undefined for any other `url`. */
export function getTitleRoute(url: string): `/title/${string}` | undefined {
  return url.startsWith(TITLE_LINK_PREFIX)
    ? `/title/${url.slice(TITLE_LINK_PREFIX.length)}`
    : undefined;
}
