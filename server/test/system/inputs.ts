export const buildIdInput = async (record, body?) => ({params: {id: (await record).id}, body});

export async function buildOwnerDayInput({owner, today, getAssignment}, body?) {
  await getAssignment();
  return {params: {id: owner.id, date: today}, body};
}
