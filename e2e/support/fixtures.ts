import {test as base, expect} from '@playwright/test';

import {RecordFactory} from './recordFactory';
import {startStack, type DataSet, type Stack} from './stack';

/** Chromium logs every refused or failed request, which the app is expected to handle. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;
interface TestFixtures {
  /** Set with `test.use({dataSet: 'empty'})`. */
  dataSet: DataSet;
  stack: Stack;
  factory: RecordFactory;
  browserErrors: string[];
}

export const test = base.extend<TestFixtures, {workerStacks: Map<DataSet, Stack>}>({
  dataSet: ['shared', {option: true}],

  workerStacks: [
    // Playwright reads a fixture's dependencies from its destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const stacks = new Map<DataSet, Stack>();
      await use(stacks);
      await Promise.all([...stacks.values()].map(stack => stack.stop()));
    },
    {scope: 'worker'},
  ],

  async stack({dataSet, workerStacks}, use) {
    const stack = workerStacks.get(dataSet) ?? (await startStack(dataSet));
    if (dataSet === 'empty') {
      await use(stack);
      await stack.stop();
    } else {
      workerStacks.set(dataSet, stack);
      await use(stack);
    }
  },

  baseURL: ({stack}, use) => use(stack.url),

  factory: ({stack}, use) => use(new RecordFactory(stack)),

  browserErrors: [
    async ({context}, use) => {
      const errors: string[] = [];
      context.on('weberror', webError => {
        const {message, stack} = webError.error();
        errors.push(stack || message);
      });
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await use(errors);
      expect(errors, 'page errors and console errors').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
