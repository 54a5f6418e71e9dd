import type { Feature } from '../../feature';
import { block, listBlocks, unblock } from './blocks';
import { getReport, listReports, listRestrictions } from './queue';
import { report } from './reports';
import { decideReport, restoreMember } from './verdicts';

export const safety: Feature = {
  routes: {
    block,
    listBlocks,
    unblock,
    report,
    listReports,
    getReport,
    decideReport,
    listRestrictions,
    restoreMember,
  },
};
