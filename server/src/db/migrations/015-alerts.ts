import type { Migration, UntypedDb } from '../migration';

interface StoredQuestion {
  key: string;
  label: string;
  type: string;
}

/** The health questions of the ready-made intake form, which keep their keys when reworded. */
const HEALTH_QUESTIONS = ['doctor yes_no', 'pregnant yes_no', 'injuries text'];
const NOTHING_TO_REPORT = /^(no|none|n ?\/? ?a) ?[.!]*$/i;

function isAboutHealth({ key, type }: StoredQuestion): boolean {
  return HEALTH_QUESTIONS.includes(`${key} ${type}`);
}

async function flagQuestions(db: UntypedDb): Promise<void> {
  const forms = await db.selectFrom('forms').select(['slug', 'fields as questions']).execute();
  for (const form of forms) {
    const questions = JSON.parse(String(form.questions)) as StoredQuestion[];
    if (!questions.some(isAboutHealth)) continue;
    const flagged = questions.map((each) => (isAboutHealth(each) ? { ...each, flag: true } : each));
    await db
      .updateTable('forms')
      .set({ fields: JSON.stringify(flagged) })
      .where('slug', '=', form.slug)
      .execute();
  }
}

async function raiseAlerts(db: UntypedDb): Promise<void> {
  const responses = await db
    .selectFrom('form_responses')
    .select(['studio_id', 'id', 'fields as questions', 'answers as given'])
    .execute();
  for (const { studio_id, id, questions, given } of responses) {
    const answers = JSON.parse(String(given)) as Record<string, unknown>;
    const asked = JSON.parse(String(questions)) as StoredQuestion[];
    for (const { key, label } of asked.filter(isAboutHealth)) {
      const answer = answers[key];
      const words = typeof answer === 'string' ? answer : null;
      if (words === null ? answer !== true : NOTHING_TO_REPORT.test(words)) continue;
      await db
        .insertInto('alerts')
        .values({ studio_id, response_id: id, question_key: key, label, words })
        .execute();
    }
  }
}

export const alerts: Migration = async ({ db, run }) => {
  await run(`
create table alerts (
  studio_id text not null,
  response_id text not null,
  question_key text not null,
  label text not null,
  words text,
  dismissed_at text,
  primary key (studio_id, response_id, question_key),
  foreign key (studio_id, response_id) references form_responses on delete cascade
)`);
  await flagQuestions(db);
  await raiseAlerts(db);
};
