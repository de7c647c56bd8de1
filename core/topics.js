/** The longest wait of a long poll; below the 30 s idle timeout of common proxies. */
export const MAX_POLL_TIMEOUT_SECONDS = 25;

export function getRegionTopic(regionCode) {
  return `region:${regionCode}`;
}

export function getCenterTopic(centerId) {
  return `center:${centerId}`;
}

export function getNoticeTopic(notice) {
  return notice.source === 'center'
    ? getCenterTopic(notice.centerId)
    : getRegionTopic(notice.region);
}
