import {zipObject} from 'es-toolkit';

/*
 * noAuth        sends no token
 * judge, head   a judge and the panel head of the apparatus in the request
 * otherJudge    a judge of another apparatus; otherHead is its panel head
 * otherPass     a panel head in another competition of the same club
 * otherAdmin    the administrator of another club
 * revoked       a panel head whose pass was revoked after she signed in
 * dayEnded      the panel head, on the day after her valid day
 * expiredPass   a panel head on a valid day after the licence ended; expiredAdmin is the administrator on that day
 */

/** Parses columns that are separated by spaces into one object per row, keyed by the first row. */
function parseTable(text) {
  const [titles, ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split(/ +/));
  return rows.map(row => zipObject(titles, row));
}

/** The expected HTTP status of each route for each caller. A sign-in ignores the token, so only the caller's day matters. */
export const ROUTE_TABLE = parseTable(`
routeName               noAuth viewer judge otherJudge head otherHead otherPass admin otherAdmin revoked dayEnded expiredPass expiredAdmin
checkHealth             200    200    200   200        200  200       200       200   200        200     200      200         200
checkReadiness          200    200    200   200        200  200       200       200   200        200     200      200         200
getApiDescription       200    200    200   200        200  200       200       200   200        200     200      200         200
signInAdmin             200    200    200   200        200  200       200       200   200        200     200      401         401
signInPass              200    200    200   200        200  200       200       200   200        200     401      401         401
requestPasswordReset    200    200    200   200        200  200       200       200   200        200     200      200         200
redeemAccountCode       200    200    200   200        200  200       200       200   200        200     200      200         200
getIdentity             401    200    200   200        200  200       200       200   200        401     401      401         401
signOut                 401    200    200   200        200  200       200       200   200        401     401      401         401
requestAccountDeletion  401    200    200   200        200  200       200       200   404        401     401      401         401
previewAccountDeletion  401    403    403   403        403  403       403       200   200        401     401      401         401
regeneratePassword      401    403    403   403        403  403       403       200   200        401     401      401         401
listColleagues          401    403    403   403        403  403       403       200   200        401     401      401         401
inviteColleague         401    403    403   403        403  403       403       200   200        401     401      401         401
listCompetitions        401    403    403   403        403  403       403       200   200        401     401      401         401
listTimeZones           401    403    403   403        403  403       403       200   200        401     401      401         401
cancelInvitation        401    403    403   403        403  403       403       200   404        401     401      401         401
createCompetition       401    403    403   403        403  403       403       200   404        401     401      401         401
getProgram              401    200    200   200        200  200       403       200   403        401     401      401         401
getRanking              401    200    200   200        200  200       403       200   403        401     401      401         401
listLatestScores        401    200    403   403        403  403       403       200   403        401     401      401         401
listRoutines            401    403    200   403        200  403       403       200   403        401     401      401         401
submitMark              401    403    200   403        200  403       404       403   403        401     401      401         401
requestUnlock           401    403    200   403        200  403       403       403   403        401     401      401         401
getRoutineDetail        401    403    403   403        200  403       403       200   403        401     401      401         401
unlockField             401    403    403   403        200  403       403       200   403        401     401      401         401
denyUnlockRequest       401    403    403   403        200  403       403       200   403        401     401      401         401
setOutcome              401    403    403   403        200  403       403       200   403        401     401      401         401
openDispute             401    403    403   403        200  403       403       200   403        401     401      401         401
voidMark                401    403    403   403        403  403       403       200   403        401     401      401         401
enterMarks              401    403    403   403        403  403       403       200   403        401     401      401         401
moveMarks               401    403    403   403        403  403       403       200   403        401     401      401         401
swapMarks               401    403    403   403        403  403       403       200   403        401     401      401         401
resolveDispute          401    403    403   403        403  403       403       200   403        401     401      401         401
listScores              401    403    403   403        403  403       403       200   403        401     401      401         401
getScorePreview         401    403    403   403        403  403       403       200   403        401     401      401         401
getDashboard            401    403    403   403        403  403       403       200   403        401     401      401         401
dismissRejectedMark     401    403    403   403        403  403       403       200   403        401     401      401         401
listAuditEntries        401    403    403   403        403  403       403       200   403        401     401      401         401
getJudgeReport          401    403    403   403        403  403       403       200   403        401     401      401         401
finaliseCategory        401    403    403   403        403  403       403       200   403        401     401      401         401
reopenCategory          401    403    403   403        403  403       403       200   403        401     401      401         401
setCategoryHeldBack     401    403    403   403        403  403       403       200   403        401     401      401         401
setRemainingDidNotStart 401    403    403   403        403  403       403       200   403        401     401      401         401
updateCompetition       401    403    403   403        403  403       403       200   403        401     401      401         401
deleteCompetition       401    403    403   403        403  403       403       200   403        401     401      401         401
startCompetition        401    403    403   403        403  403       403       200   403        401     401      401         401
closeCompetition        401    403    403   403        403  403       403       200   403        401     401      401         401
reopenCompetition       401    403    403   403        403  403       403       200   403        401     401      401         401
anonymiseCompetition    401    403    403   403        403  403       403       200   403        401     401      401         401
listPasses              401    403    403   403        403  403       403       200   403        401     401      401         401
createPasses            401    403    403   403        403  403       403       200   403        401     401      401         401
resetPassPasswords      401    403    403   403        403  403       403       200   403        401     401      401         401
updatePass              401    403    403   403        403  403       403       200   403        401     401      401         401
revokePass              401    403    403   403        403  403       403       200   403        401     401      401         401
applyApparatusSet       401    403    403   403        403  403       403       200   403        401     401      401         401
addApparatus            401    403    403   403        403  403       403       200   403        401     401      401         401
renameApparatus         401    403    403   403        403  403       403       200   403        401     401      401         401
reorderApparatus        401    403    403   403        403  403       403       200   403        401     401      401         401
deleteApparatus         401    403    403   403        403  403       403       200   403        401     401      401         401
setCategoryApparatus    401    403    403   403        403  403       403       200   403        401     401      401         401
updatePanels            401    403    403   403        403  403       403       200   403        401     401      401         401
removePanelField        401    403    403   403        403  403       403       200   403        401     401      401         401
addCategory             401    403    403   403        403  403       403       200   403        401     401      401         401
renameCategory          401    403    403   403        403  403       403       200   403        401     401      401         401
reorderCategories       401    403    403   403        403  403       403       200   403        401     401      401         401
deleteCategory          401    403    403   403        403  403       403       200   403        401     401      401         401
mergeCategory           401    403    403   403        403  403       403       200   403        401     401      401         401
splitCategory           401    403    403   403        403  403       403       200   403        401     401      401         401
setRules                401    403    403   403        403  403       403       200   403        401     401      401         401
addGymnast              401    403    403   403        403  403       403       200   403        401     401      401         401
updateGymnast           401    403    403   403        403  403       403       200   403        401     401      401         401
deleteGymnast           401    403    403   403        403  403       403       200   403        401     401      401         401
eraseGymnast            401    403    403   403        403  403       403       200   403        401     401      401         401
readStartList           401    403    403   403        403  403       403       200   403        401     401      401         401
importStartList         401    403    403   403        403  403       403       200   403        401     401      401         401
listImports             401    403    403   403        403  403       403       200   403        401     401      401         401
undoImport              401    403    403   403        403  403       403       200   403        401     401      401         401
addRound                401    403    403   403        403  403       403       200   403        401     401      401         401
updateRound             401    403    403   403        403  403       403       200   403        401     401      401         401
deleteRound             401    403    403   403        403  403       403       200   403        401     401      401         401
fillRound               401    403    403   403        403  403       403       200   403        401     401      401         401
addSquad                401    403    403   403        403  403       403       200   403        401     401      401         401
updateSquad             401    403    403   403        403  403       403       200   403        401     401      401         401
deleteSquad             401    403    403   403        403  403       403       200   403        401     401      401         401
assignSquad             401    403    403   403        403  403       403       200   403        401     401      401         401
setStartOrder           401    403    403   403        403  403       403       200   403        401     401      401         401
addTeamRanking          401    403    403   403        403  403       403       200   403        401     401      401         401
updateTeamRanking       401    403    403   403        403  403       403       200   403        401     401      401         401
deleteTeamRanking       401    403    403   403        403  403       403       200   403        401     401      401         401
addTeam                 401    403    403   403        403  403       403       200   403        401     401      401         401
addClubTeams            401    403    403   403        403  403       403       200   403        401     401      401         401
updateTeam              401    403    403   403        403  403       403       200   403        401     401      401         401
deleteTeam              401    403    403   403        403  403       403       200   403        401     401      401         401
setTeamPenalty          401    403    403   403        403  403       403       200   403        401     401      401         401
exportResults           401    403    403   403        403  403       403       200   403        401     401      401         401
exportMarks             401    403    403   403        403  403       403       200   403        401     401      401         401
exportAuditLog          401    403    403   403        403  403       403       200   403        401     401      401         401
exportSignOffSheets     401    403    403   403        403  403       403       200   403        401     401      401         401
exportStartOrder        401    403    403   403        403  403       403       200   403        401     401      401         401
exportScoreSlips        401    403    403   403        403  403       403       200   403        401     401      401         401
exportDiplomas          401    403    403   403        403  403       403       200   403        401     401      401         401
exportPassSlips         401    403    403   403        403  403       403       200   403        401     401      401         401
`);

/** Whether each caller receives each event. `revoked`, `dayEnded` and the expired callers lose access while their socket is open. */
export const EVENT_TABLE = parseTable(`
eventType               noAuth viewer judge otherJudge head otherHead otherPass admin otherAdmin revoked dayEnded expiredPass expiredAdmin
subscribed              no     yes    yes   yes        yes  yes       no        yes   no         yes     yes      yes         yes
heartbeat               no     yes    yes   yes        yes  yes       no        yes   no         no      no       no          no
program.changed         no     yes    yes   yes        yes  yes       no        yes   no         no      no       no          no
ranking.changed         no     yes    yes   yes        yes  yes       no        yes   no         no      no       no          no
score.updated           no     yes    yes   no         yes  no        no        yes   no         no      no       no          no
mark.state              no     no     yes   no         yes  no        no        yes   no         no      no       no          no
dashboard.changed       no     no     no    no         no   no        no        yes   no         no      no       no          no
export.progress         no     no     no    no         no   no        no        yes   no         no      no       no          no
pass.revoked            no     no     no    no         no   no        no        no    no         yes     no       no          no
`);
