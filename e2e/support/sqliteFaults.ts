// These functions run in the page, through `page.evaluate` or `page.addInitScript`.

/** Leaves every later request to the SQLite worker unanswered. */
export function holdSqliteRequests() {
  Worker.prototype.postMessage = () => {};
}

/** Answers every later SELECT statement that contains `sqlFragment` with an error. */
export function failSqliteQueries(sqlFragment = '') {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (request) {
    const sql = request.data.source ?? '';
    if (/^(select|with)/i.test(sql) && sql.includes(sqlFragment)) {
      const data = { id: request.id, error: 'Injected SQLite failure' };
      this.dispatchEvent(new MessageEvent('message', { data }));
    } else {
      postMessage.call(this, request);
    }
  };
}
