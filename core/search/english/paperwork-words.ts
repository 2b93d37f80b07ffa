/** What people do with papers, the papers themselves, and money owed or paid. */
export const PAPERWORK_WORDS = `
renew, renewal, revalidate, revalidation, recertify, recertification
expired, expiring, expires, expiry, ran out, running out, out of date, lapsed > renew, renewal, extend
extend, extension, prolong, more time, stay longer
replace, replacement, duplicate, reissue, reissuance, reprint
lost, lose, stolen, missing, misplaced, damaged, destroyed, mutilated > replace, replacement, duplicate, lost, loss
copy, true copy, certified copy, transcript, extract
change, update, amend, amendment, modify, modification, alter, edit, vary, variation
correct, correction, rectify, rectification
wrong, mistake, error, typo, misspelled, misspelt, misspelling, incorrect, spelling, spelled > correction, error, amend, change
cancel, cancellation, terminate, termination, revoke, withdraw, withdrawal, surrender, deregister
close, closure, shut down, shut, cease, cessation, wind up, dissolve, dissolution, strike off
close, closing, closed, shut down, stop, quit, end, give up > cancel, retirement, termination, surrender, abandonment
register, registration, enrol, enroll, enrolment, enrollment, sign up, signup
join > register, membership, enrol, apply
log in, login, log on, logon, sign in, signin > account, sign, manage
check, verify, verification, look up, lookup, validate, confirm
check, see, look at > view, search, find
track, status, progress, follow up
book, booking, schedule, reserve, reservation, appointment
reschedule, rebook, postpone, rearrange > change, appointment
appeal, challenge, dispute, contest, reconsideration, objection
denied, refused, rejected, turned down, disagree > appeal, review, reconsideration
complain, complaint, grievance
complain, complaint, notify, tip off > report
transfer, change owner, change ownership, new owner, sold, sell
permit, licence, authorisation, permission
permit, licence, permission > clearance, approval, consent
certificate, certification, cert, attestation
proof, prove, evidence, letter > certificate, verification, proof, prove
accredit, accreditation, recognition
waive, waiver, exemption, exempt, exception
discount, reduction, relief, rebate, concession
cannot afford, afford, hardship > waiver, assistance, reduced fee
faster, expedite, expedited, speed up, rush, fast track, premium, priority
id, identification, identity, identity card, id card
record, file, history
help, assistance, aid, support
money, cash, funds, funding > financial, payment, grant, allowance, loan
grant, subsidy, funding
loan, borrow, lending, finance, financing
pay, payment, paid, settle
fee, charge, cost, price
instalment, installment, payment plan, pay monthly, time to pay
owe, debt, arrears, overdue, delinquent, delinquency, unpaid, outstanding, balance
refund, money back, reimbursement, repayment, rebate, claim back, reclaim, overpaid, overpayment
fine, penalty, ticket, citation, violation, infraction
bill, invoice, statement, receipt
calculate, calculator, estimate, work out, computation
tax return, self assessment, income tax return, file taxes, itr
tax number, tax id, taxpayer identification number, taxpayer number, tin, taxpayer reference
vat, value added tax, sales tax, gst
property tax, real estate tax, real property tax, land tax, council tax, house tax, realty tax
withholding, paye, payroll
wage, salary, earnings, income, paycheck
paycheck, payslip, pay stub > withholding, wage, payroll
bankrupt, bankruptcy, insolvent, insolvency, liquidation
social security number, ssn, national insurance number, ni number, nino, social insurance number
passport > travel document
visa, entry clearance, entry permit
green card, greencard, permanent resident card, permanent residence, permanent resident, permanent residency, indefinite leave, lawful permanent resident
green card, permanent residence, settle > adjust status, settlement, settled status
residence permit, residency, residence card
citizenship, naturalisation, naturalise, nationality, become citizen
citizen > citizenship, naturalisation
work permit, employment authorisation, work authorisation, working permit, right to work, permission to work
work visa > worker, employment authorisation
foreigner, foreign national, alien, immigrant, migrant, noncitizen, expat
asylum, refugee, asylee
persecution, persecuted, fleeing > asylum, refugee, protection
deport, deportation, deported, removal
abroad, overseas, foreign, international, outside the country, another country
leave the country, trip, holiday, vacation, go abroad > travel
tourist, visitor, visit, tourism
tourist, visitor, student visa > nonimmigrant, temporary
sponsor, sponsorship > petition, support
apostille, legalise, legalisation, authenticate, authentication
notarise, notary, sworn statement, affidavit, statutory declaration
criminal record, police clearance, police check, police certificate, background check, police record, good conduct, criminal history
good moral, good character, good conduct > clearance
fingerprint, biometric
lawyer, attorney, solicitor, barrister, counsel, advocate
lawyer, attorney, solicitor > legal, representative
court, tribunal, hearing, judge
sue, lawsuit, small claim > claim, court, case
jail, prison, inmate, prisoner, detainee, custody, detention, correctional
jury duty, jury service, jury summons, juror
scam, fraud, phishing, cheat
theft, robbery, burglary, robbed, mugged, assault > crime, police, victim
vote, voter, voting, election, electoral, ballot, poll
absentee, mail in, postal
freedom of information, foi, foia, public records, open records
address, residence, domicile
move, moved, moving, relocate, moved house > change address, address
phone, telephone, mobile, cellphone, cell phone
phone number, helpline, hotline, call > contact
mail, post
photo, picture, photograph
surname, last name, family name
surname, forename > name
deed poll, change name
repay, repayment, pay back, pay off
reapply, restart, reopen, resume, reinstate, reinstatement, restore, reactivate
forecast, projection, estimate
enquiry, inquiry, question, query
enquiry, inquiry, enquire, inquire, summary > check, view
free, no charge, no fee, no cost
suspend, suspension, suspended, disqualified, ban, banned
deadline, due date
late, delayed, overdue
direct deposit, direct debit, bank transfer, electronic funds
credit card, debit card, card payment
deduction, deduct, write off, expenses
donation, donate, charitable contribution, gift
stocks, shares, securities, investment, crypto > capital gains, investment
investor, entrepreneur
power of attorney, act on behalf, authorised representative, proxy
come back, return to the country, reenter, reentry, readmission
reenter, reentry, travel permit > travel document, parole
inadmissible, inadmissibility, barred
overstay, overstayed, unlawful presence, undocumented
financial sponsor, financial support, affidavit of support
translate, translation, interpreter
camera, video, footage, cctv, surveillance, recording
statistics, data, census, population
law, ordinance, bylaw, regulation, legislation, statute
restraining order, protection order, protective order, injunction
expunge, expungement, seal record, clear record, pardon
trafficking, trafficked, forced labour, slavery
discrimination, harassment, unfair treatment
bribe, corruption, misconduct`;
