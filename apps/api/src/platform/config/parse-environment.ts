import type { z } from 'zod';

/** Drops variables that are set to an empty string, as `NAME=` in an env file leaves them. */
export function omitEmptyVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** Throws an error that names every missing or invalid variable, and never its value. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const variables = omitEmptyVariables(environment);
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
