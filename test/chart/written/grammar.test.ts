import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

const projectDirectory = join(__dirname, '../../..');

test('the generated parser matches the grammar files', () => {
  const generatedSource = execFileSync('npm', ['run', '--silent', 'grammar', '--', '--output', '-'], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  const committedSource = readFileSync(
    join(projectDirectory, 'src/chart/written/generated/grammar.js'),
    'utf8',
  );
  expect(committedSource === generatedSource).toBe(true);
});
