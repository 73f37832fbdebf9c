import { SendQueue } from './SendQueue';

/** A queue over a list from which each task removes itself once its `send` mock resolves. */
function createQueue() {
  const tasks = new Set();
  const queue = new SendQueue(() => [...tasks]);

  function addTask(id, send, orderingKey = id) {
    const task = {
      id,
      orderingKey,
      send: (attempt) => send(attempt).then(() => tasks.delete(task)),
    };
    tasks.add(task);
    return send;
  }

  return { queue, addTask };
}

const createResolvingSend = () => jest.fn().mockResolvedValue(undefined);
const createRejectingSend = () => jest.fn().mockRejectedValue(new Error('Network failure'));
const createPendingSend = () => jest.fn(() => new Promise(() => {}));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: [] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('a running task is not started again by a flush', () => {
  const { queue, addTask } = createQueue();
  const send = addTask('a', createPendingSend());

  queue.start();
  queue.flush();

  expect(send).toHaveBeenCalledTimes(1);
});

test('retry delays double from 2 seconds up to 1 minute', async () => {
  const { queue, addTask } = createQueue();
  const startMs = Date.now();
  const attemptSeconds = [];
  addTask('a', async () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    throw new Error('Network failure');
  });

  queue.start();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a flush retries at once and resets the backoff', async () => {
  const { queue, addTask } = createQueue();
  const send = addTask('a', createRejectingSend());
  queue.start();
  await jest.advanceTimersByTimeAsync(130_000);
  send.mockClear();

  queue.flush();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(send).toHaveBeenCalledTimes(2);
});

test.each([
  ['failing', createRejectingSend],
  ['hanging', createPendingSend],
])('a %s task does not block a task with another ordering key', (_name, createSend) => {
  const { queue, addTask } = createQueue();
  addTask('a', createSend());
  const sendOther = addTask('b', createResolvingSend());

  queue.start();

  expect(sendOther).toHaveBeenCalledTimes(1);
});

test('a task waits for the earlier task with the same ordering key', async () => {
  const { queue, addTask } = createQueue();
  addTask('a', createResolvingSend().mockRejectedValueOnce(new Error('Network failure')), 'key');
  const sendSecond = addTask('b', createResolvingSend(), 'key');

  queue.start();
  await jest.advanceTimersByTimeAsync(1_999);
  expect(sendSecond).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(sendSecond).toHaveBeenCalledTimes(1);
});

test('a stopped queue makes no further attempt', async () => {
  const { queue, addTask } = createQueue();
  const send = addTask('a', createRejectingSend());

  queue.start();
  queue.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(send).toHaveBeenCalledTimes(1);
});

test('stopping the queue aborts a running task', () => {
  const { queue, addTask } = createQueue();
  const send = addTask('a', createPendingSend());

  queue.start();
  queue.stop();

  expect(send.mock.calls[0][0].signal.aborted).toBe(true);
});
