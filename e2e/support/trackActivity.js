/** An init script that counts DOM changes and SQLite worker requests in window.activity. */
function trackActivity() {
  const activity = (window.activity = { eventCount: 0, pendingQueryCount: 0 });
  new MutationObserver(() => (activity.eventCount += 1)).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', () => (activity.pendingQueryCount -= 1));
    }
    postMessage(...parameters) {
      activity.eventCount += 1;
      activity.pendingQueryCount += 1;
      super.postMessage(...parameters);
    }
  };
}

module.exports = { trackActivity };
