import { loadDevelopmentEnvironment } from '../dev/environment.js';
import { createOpenAiAdapters } from '../src/create-openai-adapters.js';
import { parseOpenAiConfig } from '../src/platform/config/openai.config.js';
import { exitWithError } from '../src/platform/logging/exit-with-error.js';
import { evaluateCase } from './evaluate-case.js';
import { FAITHFULNESS_CASES } from './faithfulness.cases.js';
import { LANGUAGE_CASES } from './language.cases.js';
import { REVISION_CASES } from './revision.cases.js';

const CASES = [...FAITHFULNESS_CASES, ...LANGUAGE_CASES, ...REVISION_CASES];

const environment = loadDevelopmentEnvironment();
if (!environment.OPENAI_API_KEY) {
  exitWithError(
    'OPENAI_API_KEY is not set. The evaluation needs the real provider, so there is no score.',
  );
}

const config = parseOpenAiConfig(environment);
const { postGenerator } = createOpenAiAdapters(config);
let passCount = 0;
let secondCallCount = 0;

for (const evaluationCase of CASES) {
  const { text, failures, callCount } = await evaluateCase(postGenerator, evaluationCase);
  passCount += failures.length === 0 ? 1 : 0;
  secondCallCount += callCount - 1;

  const verdict = failures.length === 0 ? 'PASS' : `FAIL (${failures.join('; ')})`;
  console.info(`${evaluationCase.name}: ${verdict}\n${text.replaceAll(/^/gm, '  | ')}\n`);
}

console.info(
  `${config.generationModel}: ${passCount} of ${CASES.length} cases passed; ${secondCallCount} needed a second call.`,
);
