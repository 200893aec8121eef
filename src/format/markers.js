/** The task state under which each raw marker is indexed and displayed. */
export const TASK_STATE_BY_MARKER = {
  TODO: 'TODO',
  DOING: 'DOING',
  DONE: 'DONE',
  LATER: 'LATER',
  NOW: 'NOW',
  WAITING: 'TODO',
  WAIT: 'TODO',
  'IN-PROGRESS': 'DOING',
  STARTED: 'DOING',
  CANCELED: 'CANCELED',
  CANCELLED: 'CANCELED',
};

export const MARKERS = Object.keys(TASK_STATE_BY_MARKER);
export const TASK_STATES = ['TODO', 'DOING', 'DONE', 'LATER', 'NOW', 'CANCELED'];
export const PRIORITIES = ['A', 'B', 'C'];

/** Regular expression source that matches any marker. */
export const MARKER_SOURCE = MARKERS.join('|');

/** Regular expression source of the optional heading hashes, marker and priority of a block. */
export const HEAD_SOURCE = `(?:#+ +)?(?:(?=[A-Z]{2})(?:${MARKER_SOURCE}) +)?(?:\\[#.\\] *)?`;

export function isClosedState(taskState) {
  return taskState === 'DONE' || taskState === 'CANCELED';
}
