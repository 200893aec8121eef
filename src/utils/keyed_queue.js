/** Creates a queue that runs the tasks of one key in order, and different keys concurrently. */
export function createKeyedQueue() {
  const tailByKey = new Map();

  function enqueueTask(key, task) {
    const result = (tailByKey.get(key) ?? Promise.resolve()).then(task);
    const removeTail = () => {
      if (tailByKey.get(key) === tail) {
        tailByKey.delete(key);
      }
    };
    const tail = result.then(removeTail, removeTail);
    tailByKey.set(key, tail);
    return result;
  }

  async function waitUntilIdle() {
    while (tailByKey.size > 0) {
      await Promise.all(tailByKey.values());
    }
  }

  return {enqueue: enqueueTask, waitUntilIdle};
}
