/** Family, health, study, work and welfare. */
export const LIFE_WORDS = `
birth, born
baby, newborn, infant > birth, child, maternity, infant
child, children, kid, minor, youngster
son, daughter, toddler, teenager, teen, stepchild > child, children, minor, youth
childcare, daycare, day care, nursery, creche, preschool, kindergarten, babysitter, childminder, child development
child support, child maintenance, alimony
youth, young people, young person, adolescent
mother, mom, mum, maternal, maternity
father, dad, paternal, paternity
mother, mom, mum, father, dad > parent
single parent, solo parent, lone parent, single mother, single mom, single mum, single father, single dad
spouse, husband, wife, partner
fiance, fiancee, engaged
girlfriend, boyfriend > fiance, partner
spouse, husband, wife, mother, mom, mum, father, dad, parent, brother, sister, sibling, son, daughter, grandmother, grandfather > relative, family
relative, family member, next of kin, dependant, dependent
marriage, marry, married, wedding, wed, matrimony, civil partnership
single status, unmarried, never married, singleness > no marriage, no impediment, marriage
divorce, annulment, separation, split up, dissolution of marriage
adopt, adoption, adoptive
adopt, foster > orphan
guardian, guardianship, custody, deputy
pregnant, pregnancy, prenatal, antenatal, expecting, maternity
give birth, giving birth, childbirth > delivery, maternity, birthing
contraception, contraceptive, birth control, family planning
death, died, die, dead, deceased, passed away, bereavement, decedent
funeral, burial, bury, interment, cremation, cremate
died, dead, deceased, passed away, coffin, casket > burial, funeral
cemetery, grave, graveyard, tomb, niche, burial plot
exhume, exhumation, disinterment, dig up
corpse, cadaver, remains, dead body, bones
widow, widower, surviving spouse, survivor
inherit, inheritance, probate, succession, heir, executor
senior, senior citizen, elderly, elder, older people, old age, old people, pensioner, aged, older person
grandmother, grandfather, grandma, grandpa, grandparent, granny > senior, elderly
retire, retirement, pension, retiree, superannuation
disability, disabled, handicap, handicapped, impairment, special needs, pwd
wheelchair, blind, deaf, autism, crutches, hearing aid > disability, assistive, mobility
disabled parking, handicap parking, blue badge, parking placard, accessible parking
carer, caregiver, caring, look after
poor, poverty, low income, indigent, indigency, needy, no income, no money
welfare, benefit, social assistance, allowance, public assistance
food stamps, food assistance, food aid, food bank, snap, food voucher
hungry, groceries, meal > food, feeding, nutrition
homeless, homelessness, evicted, eviction, rough sleeping > housing, shelter, homeless
abuse, abused, domestic violence, battered, violence, maltreatment, beaten
doctor, physician, gp, medic
doctor, checkup, check up, sick, ill, illness, unwell, fever > medical, health, consultation, sickness
health, medical, healthcare
hospital, clinic, health centre, infirmary
hospital, surgery, hospital bill, dialysis, chemotherapy > medical, treatment
medicine, medication, meds, drug, prescription, pharmaceutical, pill
pharmacy, drugstore, chemist, dispensary
dentist, dental, tooth, teeth, toothache, oral health
glasses, eyeglasses, eye, optician, optical, eyesight, vision
vaccine, vaccination, vaccinate, immunisation, immunise, jab, shot, booster, inoculation
blood test, lab test, urine test, urinalysis, lab, laboratory
xray, x ray, radiology, radiograph
tb, tuberculosis
hiv, aids, std, sti, sexually transmitted, sexual health
covid, coronavirus, covid19
bite, bitten, bit, scratched > bite, rabies
mental health, depression, anxiety, psychologist, psychological, psychiatric, counselling, counseling, therapy
addiction, addict, rehab, rehabilitation, substance abuse
ambulance, paramedic, emergency medical, patient transport
sick note, fit note, medical certificate, health certificate, fit to work
exam, examination, test, assessment
school, education, schooling, study
university, college, uni, higher education, tertiary, undergraduate
university, college, school, tuition > student, education
student, pupil, learner, scholar
scholarship, bursary, educational assistance, student grant, student aid, financial aid, fellowship
tuition, school fees > scholarship, student finance, educational assistance
diploma, degree, qualification, credential
grades, marks, report card, transcript, school record
teacher, teaching, educator, tutor, instructor
course, training, class, workshop, seminar, lesson
apprentice, apprenticeship, internship, intern, traineeship, on the job training, work experience
job, employment, work, vacancy, career, occupation
unemployed, unemployment, jobless, jobseeker, out of work, lost job, laid off, fired, sacked, redundant, redundancy, displaced worker
hire, hiring, recruit, recruitment, employ
employee, worker, staff, personnel
boss, employer
self employed, freelance, freelancer, sole trader, sole proprietor, independent contractor
maid, housekeeper, domestic worker, household employee, nanny, domestic helper
injury, injured, hurt, accident
time off, leave, annual leave, holiday
army, military, armed forces, navy, soldier, air force, service member
veteran, ex military, ex serviceman
volunteer, voluntary, volunteering
kidney, renal, dialysis, hemodialysis, haemodialysis
heart, cardiac, ecg, ekg, electrocardiogram
scan, sonogram, mri > imaging, radiology
physio, physiotherapy, physical therapy
admit, admitted, admission, confinement, confined, hospitalised, inpatient
diet, malnourished, underweight, breastfeeding > nutrition, feeding
health insurance, health coverage, medical insurance, medical cover
food handler, food safety > health certificate, sanitary
sex, gender
woman, women, female
overseas worker, migrant worker, work abroad, overseas employment
resume, cv, curriculum vitae
livelihood, small business, microenterprise, self employment
vocational, skills, technical training, trade school
dropout, out of school, adult education, alternative learning, high school equivalency
school lunch, school meal, school dinner
book, ebook, reading > library
church, religious, minister, priest, pastor, clergy`;
