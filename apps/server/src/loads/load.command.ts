import { Command, CommandRunner, Option } from 'nest-commander';
import { Loader } from './loader.ts';
import { describeFile, formatReport } from './report.ts';

@Command({
  name: 'load',
  arguments: '<paths...>',
  description: 'Load files or folders. The kind of each file is read from its header.',
})
export class LoadCommand extends CommandRunner {
  constructor(private readonly loader: Loader) {
    super();
  }

  async run(paths: string[], { dryRun }: { dryRun?: boolean }): Promise<void> {
    const report = await this.loader.load(paths, {
      dryRun,
      onProgress: ({ path, index, total }) => console.error(`[${index + 1}/${total}] ${path}`),
    });
    if (!report.files.length) throw new Error(`There are no files in ${paths.join(' or ')}.`);
    console.log(formatReport(report));
    const refused = report.files.filter(({ failure }) => failure !== null);
    if (!refused.length) return;
    console.error(refused.map(describeFile).join('\n'));
    process.exitCode = 1;
  }

  @Option({ flags: '--dry-run', description: 'Report what would change, and keep nothing' })
  dryRun(): boolean {
    return true;
  }
}
