import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a program from PATH, and rejects unless it exits with code 0. */
export async function runProgram(program: string, args: string[]) {
  try {
    await promisify(execFile)(program, args);
  } catch (error) {
    throw error.code === 'ENOENT' ? new Error(`Required program ${program} is not on PATH`) : error;
  }
}
