import {setImmediate as flushMicrotasks} from 'timers/promises';
import {createMemoryFiles} from '../fakes/memory_files';
import {GRAPH_NAME} from '../support/open_test_graph';
import {PAGE_PATHS, PROFILES} from './schedule_actions';
import {startProcess} from './simulated_process';

const STEP_COUNT = 250;
const REPLACING_METHODS = ['writeAtomic', 'delete'];
const MUTATING_METHODS = [...REPLACING_METHODS, 'rename'];
const WHOLE_TEXT_PATTERN = /^([-*]( (t\d+x|renamed))+(\n|$))*$/;
const UNTOUCHED_FILE = {path: `${GRAPH_NAME}/pages/untouched.md`, text: '\uFEFF- a\r\n\r\n   - b'};

const listTokens = text => text.match(/t\d+x/g) ?? [];

/** One random interleaving of user actions, outside writes, I/O steps, failures and terminations. */
export class Schedule {
  graphFiles = createMemoryFiles({[UNTOUCHED_FILE.path]: UNTOUCHED_FILE.text});
  privateFiles = createMemoryFiles();
  unflushedTokens = new Set();
  requiredTokens = new Set();
  processTokens = new Set();
  outsideTextByPath = new Map();
  tokenCount = 0;
  hasPrivateFailure = false;
  violations = [];
  trace = [];

  /** `numbers` is an iterator of random integers, and `counts` accumulates how often events occur. */
  constructor(numbers, counts) {
    this.pick = items => items[numbers.next().value % items.length];
    this.pickPercent = () => numbers.next().value % 100;
    this.counts = counts;
    this.profile = this.pick(PROFILES);
    this.graphFiles.intercept(call => this.checkReplacedText(call));
  }

  createToken = () => `t${++this.tokenCount}x`;

  typeToken() {
    const token = this.createToken();
    this.unflushedTokens.add(token);
    this.processTokens.add(token);
    return token;
  }

  markFlushed = token => {
    if (this.unflushedTokens.delete(token)) {
      this.requiredTokens.add(token);
    }
  };

  releaseProcessTokens() {
    this.unflushedTokens.clear();
    this.processTokens.forEach(token => this.requiredTokens.delete(token));
  }

  record(event, detail = '') {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
    this.trace.push(`${event} ${detail}`);
  }

  writeOutside(path, text) {
    // No check can see a write that lands between that check and the rename that follows it.
    const isBeingReplaced = [...(this.process?.pendingCalls ?? [])].some(
      call => call.path === path && REPLACING_METHODS.includes(call.method),
    );
    if (isBeingReplaced) {
      return;
    }
    if (text === null) {
      this.graphFiles.remove(path);
      return;
    }
    this.graphFiles.setText(path, text);
    this.outsideTextByPath.set(path, text);
    if (this.profile.isAdditive || this.profile.failsPrivateWrites) {
      listTokens(text).forEach(token => this.requiredTokens.add(token));
    }
  }

  listHistoryTexts() {
    return Object.entries(this.privateFiles.getTextByPath())
      .filter(([path]) => path.includes('/history/'))
      .map(([, json]) => JSON.parse(json).text);
  }

  /** The app may replace an outside version only when history holds exactly that text. */
  checkReplacedText({method, path}) {
    const text = this.graphFiles.getText(path);
    if (!REPLACING_METHODS.includes(method) || this.outsideTextByPath.get(path) !== text) {
      return;
    }
    this.record('replaceOutsideVersion', path);
    if (!this.hasPrivateFailure && !this.listHistoryTexts().includes(text)) {
      this.violations.push(`The outside version ${JSON.stringify(text)} of ${path} was lost`);
    }
  }

  startProcess() {
    this.process = startProcess(this);
    this.openDocuments = new Map();
    this.unflushedTokens.clear();
    this.processTokens.clear();
  }

  async restartProcess() {
    this.record('terminate');
    await this.process.terminate();
    jest.setSystemTime(Date.now() + 1000);
    this.startProcess();
  }

  failCall(call) {
    if (call.isPrivate) {
      // With neither storage writable, a flush cannot make an edit durable.
      this.hasPrivateFailure = true;
      this.unflushedTokens.clear();
    }
    this.record('failCall', `${call.method} ${call.path}`);
    call.fail();
  }

  runCall(call) {
    const canFail = call.isPrivate
      ? this.profile.failsPrivateWrites && call.method === 'writeAtomic'
      : this.process.app.graph !== null;
    const failurePercent = MUTATING_METHODS.includes(call.method) ? 20 : 2;
    if (canFail && this.pickPercent() < failurePercent) {
      this.failCall(call);
    } else {
      this.record('completeCall', `${call.method} ${call.path}`);
      call.complete();
    }
  }

  async runStep() {
    const percent = this.pickPercent();
    const call = this.pick([...this.process.pendingCalls]);
    if (percent < 1) {
      await this.restartProcess();
    } else if (percent < 4) {
      this.record('advanceTime');
      jest.advanceTimersByTime(this.pick([100, 500, 3000]));
    } else if (call && (percent < 80 || !this.process.app.graph)) {
      this.runCall(call);
    } else if (this.process.app.graph) {
      const name = this.pick(Object.keys(this.profile.actions));
      this.record(name);
      this.profile.actions[name](this)?.catch(error => this.violations.push(error.stack));
    }
    await flushMicrotasks();
  }

  /** Completes every call, without failures, until `promise` settles and no call is pending. */
  async completeCallsUntil(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    for (let idleCount = 0; idleCount < 3; idleCount++) {
      await flushMicrotasks();
      while (this.process.pendingCalls.size > 0) {
        this.process.pendingCalls.forEach(call => call.complete());
        await flushMicrotasks();
      }
    }
    if (!isSettled) {
      this.violations.push('An operation did not finish');
    }
  }

  /** Restarts without further faults, and keeps both versions in every conflict. */
  async recover() {
    await this.restartProcess();
    await this.completeCallsUntil(null);
    const {documents} = this.process.app.graph;
    this.counts.recoverConflict =
      (this.counts.recoverConflict ?? 0) + documents.conflictedDocuments.length;
    await this.completeCallsUntil(
      Promise.all(documents.conflictedDocuments.map(page => page.keepBoth())),
    );
    await this.completeCallsUntil(documents.flushAll());
    if (documents.blockedDocuments.length > 0) {
      this.violations.push('A page is still unsaved after recovery');
    }
    await this.process.terminate();
  }

  checkFiles() {
    const {[UNTOUCHED_FILE.path]: untouchedText, ...textByPath} = this.graphFiles.getTextByPath();
    const texts = Object.values(textByPath);
    const allowsHistory = !this.profile.isAdditive && !this.profile.failsPrivateWrites;
    const tokens = new Set(
      listTokens([...texts, ...(allowsHistory ? this.listHistoryTexts() : [])].join()),
    );
    this.counts.requiredToken = (this.counts.requiredToken ?? 0) + this.requiredTokens.size;
    this.violations.push(
      ...[...this.requiredTokens]
        .filter(token => !tokens.has(token))
        .map(token => `${token} was lost`),
      ...texts
        .filter(text => !WHOLE_TEXT_PATTERN.test(text))
        .map(text => `Partial file ${JSON.stringify(text)}`),
      ...(untouchedText === UNTOUCHED_FILE.text ? [] : ['An untouched file changed']),
    );
  }

  /** Runs the schedule, and throws with its trace when an invariant is violated. */
  async run() {
    this.writeOutside(`${GRAPH_NAME}/${PAGE_PATHS[0]}`, `- ${this.createToken()}\n`);
    this.writeOutside(`${GRAPH_NAME}/${PAGE_PATHS[1]}`, `* ${this.createToken()}\n`);
    this.startProcess();
    for (let step = 0; step < STEP_COUNT; step++) {
      await this.runStep();
    }
    await this.recover();
    this.checkFiles();
    if (this.violations.length > 0) {
      throw new Error(
        [`Profile ${this.profile.name}`, ...this.violations, ...this.trace].join('\n'),
      );
    }
  }
}
