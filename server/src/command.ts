import {z} from 'zod';
import type {BaseDependencies} from './dependencies.ts';

export interface Command {
  name: string;
  summary: string;
  optionNames: string[];
  /** Resolves with the text to print. */
  run(dependencies: BaseDependencies, options: unknown): Promise<string>;
}

interface CommandDefinition<Shape extends z.ZodRawShape> {
  name: string;
  summary: string;
  options: Shape;
  run(dependencies: BaseDependencies, options: z.output<z.ZodObject<Shape>>): Promise<string>;
}

function parseOptions<Shape extends z.ZodRawShape>(options: Shape, values: unknown): z.output<z.ZodObject<Shape>> {
  const result = z.object(options).safeParse(values, {
    error: issue => (issue.input ? undefined : 'is required'),
  });
  if (!result.success) {
    throw new Error(result.error.issues.map(issue => `--${issue.path.join('.')}: ${issue.message}`).join('\n'));
  }
  return result.data;
}

export function defineCommand<Shape extends z.ZodRawShape>({
  name,
  summary,
  options,
  run,
}: CommandDefinition<Shape>): Command {
  return {
    name,
    summary,
    optionNames: Object.keys(options),
    run: async (dependencies, values) => run(dependencies, parseOptions(options, values)),
  };
}
