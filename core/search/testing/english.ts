import { fixture } from './fixture';

export const ENGLISH = fixture(
  'english',
  'en',
  `
1 | I-130, Petition for Alien Relative | Establish your relationship to an eligible relative who wishes to live here permanently.
2 | I-131, Application for Travel Document | Ask for a reentry permit or advance parole.
3 | I-130A, Supplemental Information for Spouse Beneficiary | Goes with Form I-130.
4 | I-90, Application to Replace Permanent Resident Card |
5 | I-765, Application for Employment Authorization | For noncitizens who may take a job.
6 | N-400, Application for Naturalization |
7 | I-912, Request for Fee Waiver | For those unable to pay a filing fee.
8 | AR-11, Change of Address |
9 | Form W-7, Individual Taxpayer Identification Number |
10 | Form 9465, Installment Agreement Request | Pay the tax that you owe month by month.
11 | Form 1040-X, Amended Income Tax Return |
12 | Certified Copy of Birth Certificate |
13 | Correction of Birth Certificate | Put right a name, date or place.
14 | Death Registration |
15 | Marriage Licence |
16 | Person with Disability (PWD) Card |
17 | Parking Placard for a Person with Disability |
18 | Motor Vehicle Registration Renewal |
19 | Transfer of Motor Vehicle Ownership |
20 | Driver’s License Renewal |
21 | Duplicate Driver’s License |
22 | Childcare Subsidy | Help with the cost of a registered provider.
23 | Bulky Waste Collection | Sofas, mattresses and fridges, taken from your door.
24 | Demolition Permit |
25 | Building Permit |
26 | Business Permit (New) |
27 | Retirement of Business |
28 | Senior Citizen Transit Pass |
29 | Report a Street Light Fault |
30 | Rabies Vaccination for Pets |
31 | Unemployment Insurance Claim |
32 | Real Property Tax Payment |
33 | Pad Site Lease | Plots at the industrial park.
34 | Pediatric Dental Clinic Appointment |`,
  `
code | I-130 | 1
code | i130 | 1
code | i 131 | 2
code | form I-130A | 3
code | n400 | 6
code | w7 | 9
code | 1040x | 11
code | 9465 | 10
acronym | ITIN | 9
acronym | pwd | 16
acronym | pwd parking | 17
typo | marraige license | 15
typo | demolishion permitt | 24
typo | naturalisaton | 6
typo | property tex | 32
typo | packing placard | 17
prefix | unemp | 31
prefix | veh reg ren | 18
prefix | bldg permit | 25
forms | registering deaths | 14
forms | licenses driver renewing | 20
joined | child care | 22
joined | streetlight | 29
joined | birthcertificate | 12 13
joined | changeofaddress | 8
sentence | I lost my driving licence | 21
sentence | my green card was stolen | 4
sentence | how do I bring my mother to live here | 1
sentence | I sold my car | 19
sentence | my name is spelled wrong on my birth certificate | 13
sentence | www.example.gov/fee-waiver | 7
synonym | work permit | 5
synonym | become a citizen | 6
synonym | payment plan | 10
synonym | trash pickup | 23
synonym | close my shop | 27
synonym | dog shots | 30
synonym | dentist | 34
synonym | elderly bus pass | 28
description | mattress | 23
absent | renew my fishing licence |
absent | library card |
absent | voter registration |
absent | firearm permit |
absent | student loan |
absent | I-589 |`,
);
