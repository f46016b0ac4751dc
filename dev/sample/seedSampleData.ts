import type {ServerContext} from '../../backend/src/context';

/** Seeds the sample clubs and returns their logins as printable text. */
export async function seedSampleData(
  _context: ServerContext,
  _serverUrl: string,
): Promise<string> {
  return '';
}
