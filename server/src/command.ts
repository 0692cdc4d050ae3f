import {z} from 'zod';
import type {BaseDependencies} from './dependencies.ts';
import {parseInput} from './http/parseInput.ts';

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
    run: async (dependencies, values) => run(dependencies, parseInput(z.object(options), values)),
  };
}
