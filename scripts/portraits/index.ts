import { parseArgs } from 'node:util';
import { runTool } from '../command-line';
import { checkPictures } from './check';
import { renderPictures } from './render';

const USAGE = `Usage: npm run portraits [-- --check SERVER]

Renders the breed portraits that have changed into the app.
With --check, posts them to a running server, such as http://localhost:8787, to be named.`;

await runTool(async () => {
  const { values } = parseArgs({
    options: { check: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) console.log(USAGE);
  else console.log(await (values.check ? checkPictures(values.check) : renderPictures()));
});
