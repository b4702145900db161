/** Records each job, and writes its HTML in place of the PDF. */
export function createFakePrinter(files) {
  const jobs = [];
  return {
    async printToFile(job) {
      jobs.push(job);
      return files.writeTemporaryFile('pdf', new TextEncoder().encode(job.html));
    },

    jobs,
  };
}
