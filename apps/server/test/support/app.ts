import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app';
import { listen } from '../../src/lib/listen';
import { readSettings } from '../../src/settings';

export const BEAGLE = { species: 'dog', candidates: [{ name: 'Beagle', confidence: 0.72 }] };

/** The HTTP layer on a free port, over a stand-in for the model that the test can hold or fail. */
export async function startApp(environment = {}) {
  const identify = vi.fn().mockResolvedValue(BEAGLE);
  const logs: any[] = [];
  const logger = pino({ base: null }, { write: (line) => logs.push(JSON.parse(line)) });
  const settings = readSettings({ PORT: '0', ...environment });
  const listener = await listen(
    createApp({ identify, close: async () => {} }, settings, logger),
    settings,
  );

  let answerAll = () => {};
  const held = new Promise<void>((resolve) => (answerAll = resolve));
  onTestFinished(() => {
    answerAll();
    return listener.close();
  });

  return {
    ...listener,
    identify,
    logs,
    /** Keeps photos waiting until the function that this returns is called. */
    holdAnswers() {
      identify.mockImplementation(() => held.then(() => BEAGLE));
      return answerAll;
    },
  };
}
