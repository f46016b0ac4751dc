export const setupErrors = {
  APPARATUS_HAS_MARKS: '%{name} already has marks, so it cannot be deleted.',
  LAST_E_FIELD:
    '%{name} would have no E judge left. Give the field to another judge instead.',
  CATEGORY_NOT_EMPTY:
    '%{name} still has gymnasts. Move them, or merge the category into another.',
  SPLIT_PART_EMPTY:
    'One of the two categories would be empty. Choose another birth year.',
  ROUND_DATE_OUT_OF_RANGE: 'Choose one of the competition’s days.',
  TOO_FEW_SQUADS:
    'These categories use different apparatus. Make at least %{minimum} squads.',
  TEAM_MEMBER_INELIGIBLE:
    'Number %{startNo} is not in any category of this team ranking.',
};
