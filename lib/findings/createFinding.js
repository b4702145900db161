/**
 * @typedef {object} LabValue
 * @property {string} id
 * @property {string} name
 * @property {'<' | '<=' | '>' | '>=' | null} comparator
 * @property {number} value
 * @property {string} unit
 * @property {number | null} refLow
 * @property {number | null} refHigh
 */

/**
 * @typedef {object} Finding
 * @property {string} id
 * @property {'episode' | 'visit' | 'lab' | 'imaging' | 'other'} type
 * @property {string} title
 * @property {string} description
 * @property {string} startAt
 * @property {string | null} endAt null while isOngoing, and when the end is unknown.
 * @property {boolean} isOngoing
 * @property {number | null} severity
 * @property {number} episodeCount Above 1 for a cluster.
 * @property {Record<string, unknown>} values Answers to the detail questions, by module ID.
 * @property {LabValue[]} labValues
 * @property {{id: string, fileName: string}[]} attachments
 * @property {number} doseCount Derived from the doses; ignored on write.
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/**
 * Completes fields with the defaults of a new finding.
 * @param {Pick<Finding, 'id' | 'type' | 'title' | 'startAt'> & Partial<Finding>} fields
 * @returns {Finding}
 */
export function createFinding(fields) {
  return {
    description: '',
    endAt: null,
    isOngoing: false,
    severity: null,
    episodeCount: 1,
    values: {},
    labValues: [],
    attachments: [],
    doseCount: 0,
    createdAt: fields.startAt,
    updatedAt: fields.startAt,
    ...fields,
  };
}
