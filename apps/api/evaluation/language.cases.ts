import type { EvaluationCase } from './evaluation-case.js';

/** Model-written transcripts in other languages, and translations. */
export const LANGUAGE_CASES: EvaluationCase[] = [
  {
    name: 'Spanish, including the call to action',
    transcript: 'Hoy perdimos un cliente por un mal onboarding',
    settings: { callToAction: true },
    required: [/perdimos/i, /¿/],
    forbidden: [/\b(what|how|your)\b/i],
    maxLength: 300,
  },
  {
    name: 'German with a correction',
    transcript:
      'Also, ähm, wir haben die Viertagewoche getestet, sechs, nee, acht Monate lang. Der Umsatz ist nicht gesunken. Aber, naja, der Support hat gelitten, freitags war halt keiner da. Jetzt wechseln wir uns ab.',
    required: [/acht|8/i, /Support/],
    forbidden: [/sechs|ähm/i],
  },
  {
    name: 'French with a grouped number',
    transcript:
      "Alors, euh, j'ai refusé un contrat à douze mille euros la semaine dernière. Le client voulait, tu vois, des réponses le week-end. Je ne sais pas si j'ai bien fait, franchement, mais j'ai bien dormi.",
    settings: { style: 'story' },
    required: [/douze mille|12\s?000/i, /sais pas/i],
  },
  {
    name: 'Brazilian Portuguese on X',
    transcript:
      'Então, tipo, a gente parou de mandar orçamento por e-mail e começou a mandar áudio no WhatsApp, né. E o pessoal responde no mesmo dia. Antes levava, sei lá, uma semana.',
    settings: { platform: 'x', tone: 'friendly' },
    required: [/WhatsApp/, /mesmo dia/i],
  },
  {
    name: "Japanese within X's weighted count",
    transcript:
      'えーと、先月から朝礼をやめたんですけど、あの、誰も困っていなくて。代わりにチャットで三行だけ書いてもらっています。そうしたら、なんか、普段あまり話さないメンバーが一番いい指摘をしてくれるようになって。まあ、大きい会社でうまくいくかは分からないですけど。',
    settings: { platform: 'x', length: 'long' },
    required: [/朝礼/],
    forbidden: [/えーと/],
  },
  {
    name: 'Chinese with a correction',
    transcript:
      '嗯，就是我们上个月把退货流程从七步，不对，从五步改成了两步。然后呢，退货并没有变多，那个，投诉倒是少了很多。',
    settings: { platform: 'x' },
    required: [/[五5]\s?步/, /没|未/],
    forbidden: [/[七7]/],
  },
  {
    name: 'Korean with a question to readers',
    transcript:
      '음, 저희가 채용 공고에 연봉을 공개했거든요. 그랬더니 지원자는 줄었는데, 어, 면접까지 오는 분들은 훨씬 잘 맞았어요.',
    settings: { callToAction: true },
    required: [/연봉/],
  },
  {
    name: 'Arabic with its own digits',
    transcript:
      'يعني، اتصلنا بـ ٢٠ عميلاً ألغوا الاشتراك، ولم يذكر أحد السعر. كلهم تقريباً قالوا، يعني، إنهم لم يعرفوا من أين يبدأون.',
    required: [/٢٠|20|عشرين/, /السعر/],
  },
  {
    name: 'Hindi mixed with English terms',
    transcript:
      'तो, मतलब, हमने अपना pitch deck बीस slides से आठ slides का कर दिया। और, हाँ, investors ने पहली बार सवाल पूछना शुरू किया। Funding अभी नहीं मिली है।',
    required: [/नहीं/, /आठ|8/],
  },
  {
    name: 'English translated into German',
    transcript:
      'So we, um, we stopped giving discounts at the end of the quarter, and customers just, they just stopped waiting for the end of the quarter.',
    settings: { language: 'de', callToAction: true },
    required: [/Rabatt/i, /Quartal/i],
    forbidden: [/\b(the|and)\b/i],
  },
  {
    name: 'Italian translated into English',
    transcript:
      'Allora, ehm, mia nonna Ottavia teneva i conti del negozio su un quaderno, e sapeva sempre quanto aveva in cassa. Io ho tre dashboard e, boh, non lo so.',
    settings: { language: 'en', tone: 'witty' },
    required: [/grandmother|grandma|nonna/i, /dashboards/i],
  },
];
