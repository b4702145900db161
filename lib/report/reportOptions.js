/** Picks the report's options from the settings or from the form, in the form that is stored. */
export function normalizeReportOptions({ patientName, reportQuestions, reportExclusions }) {
  return {
    patientName: patientName.trim(),
    reportQuestions: reportQuestions.map((question) => question.trim()).filter(Boolean),
    reportExclusions: {
      moduleIds: [...reportExclusions.moduleIds].sort(),
      sectionIds: [...reportExclusions.sectionIds].sort(),
    },
  };
}
