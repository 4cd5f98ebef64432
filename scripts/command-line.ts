/** Runs a tool, and reports a failure as its message alone. */
export async function runTool(tool: () => Promise<void>): Promise<void> {
  try {
    await tool();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

/** A Markdown table, with its columns lined up. */
export function table(headings: string[], rows: (string | number)[][]): string {
  const cells = [headings, ...rows].map((row) => row.map(String));
  const widths = headings.map((_, column) =>
    Math.max(...cells.map((row) => row[column]?.length ?? 0)),
  );
  cells.splice(
    1,
    0,
    widths.map((width) => '-'.repeat(width)),
  );
  return cells
    .map(
      (row) => `| ${row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join(' | ')} |\n`,
    )
    .join('');
}

/** A function to call as each item finishes, which now and then says how far the work is. */
export function progress(label: string, total: number): () => void {
  let done = 0;
  return () => {
    if (++done % 250 === 0 || done === total) console.error(`${label}: ${done} of ${total}`);
  };
}
