/** Homes, streets, vehicles, animals, land and business. */
export const PLACE_AND_TRADE_WORDS = `
house, home, housing, dwelling, residential
house, home, flat, apartment, condo, land, lot > property, real estate
flat, apartment, condo, condominium
land, lot, plot, parcel
deed, title, land title, ownership
rent, rental, lease, tenancy, tenant, renter
landlord, lessor
value, valuation, appraisal, worth, assessed value, assessment
build, building, construct, construction, erect
building permit, planning permission, construction permit, building consent
renovate, renovation, remodel, alteration, refurbish
renovate, renovation, remodel, roof, garage, deck, shed, loft > building, construction
demolish, demolition, tear down, knock down
fence, fencing, wall
dig, digging, excavate, excavation, trench
zoning, land use, locational, rezoning
subdivide, subdivision, split land, partition
move in, occupy, occupancy
map, survey, boundary, cadastral
electricity, electric, electrical, power, wiring
heating, fuel, energy, gas bill
plumbing, plumber, pipe, leak > water, plumbing, sanitary
sewer, sewage, drain, drainage, septic, wastewater, canal
clogged, blocked, unclog, declogging, blockage
garbage, trash, rubbish, waste, refuse, litter, bin, junk
pick up, pickup, collect, collection, haul, hauling
dumping, fly tipping, littering
street, road, highway, roadway, motorway
sidewalk, pavement, footpath, kerb, curb
pothole > road, repair
streetlight, street light, street lamp, lamp post, lamppost, street lighting
fix, repair, mend, broken, busted, maintenance
cut, cutting, fell, felling, chop, trim, trimming, prune, pruning
tree, forest, forestry, woodland, timber
seedling, sapling, seed
noise, noisy, loud, nuisance
pollution, contamination, emission, smoke, spill
pest, rat, rodent, vermin, cockroach, infestation
mosquito, dengue, fogging, misting, fumigation
flood, flooding, storm, hurricane, typhoon, earthquake, wildfire, tornado > disaster, calamity, emergency
disaster, calamity, catastrophe, emergency, crisis
party, festival, parade, concert, rally, motorcade, procession, gathering > event, assembly
venue, hall, gym, gymnasium, sports centre, stadium > facility
film, filming, movie, shooting
car, vehicle, automobile, auto, motor vehicle
van, truck, lorry, motorcycle, motorbike, scooter, moped, trailer, caravan > vehicle
truck, lorry, hgv, goods vehicle, commercial vehicle
motorcycle, motorbike, moped, scooter
bike, bicycle, cycle
bus, coach, public transport, transit
taxi, cab, private hire, minicab, rideshare
drive, driving, driver
learner permit, learners permit, provisional licence, student permit, learner licence
road test, driving test, practical test, driving exam
written test, theory test, knowledge test
plate, number plate, licence plate, registration number, tag
logbook, log book, vehicle title, pink slip, registration certificate
road tax, car tax, vehicle tax, tax disc, vehicle excise
mot, roadworthiness, vehicle inspection, smog check, emissions test
towed, tow, impound, impounded, clamped
speeding, red light > traffic, penalty, offence
crash, collision, accident
toll, road charge, congestion charge, crossing charge
boat, ship, vessel, yacht, watercraft
sailor, seafarer, seaman, mariner, crew
plane, airplane, aeroplane, aircraft, aviation, flight
drone, unmanned aircraft, uav, model aircraft
dog, puppy, canine
cat, kitten, feline
dog, puppy, cat, kitten, pet, horse, rabbit > pet, animal
vet, veterinary, veterinarian
spay, neuter, castrate, castration, sterilise
stray, loose dog > impound, stray, animal control
cow, cattle, bovine, calf
pig, hog, swine
chicken, poultry, hen, bird
cow, cattle, pig, sheep, goat, chicken > livestock, animal
slaughter, slaughterhouse, abattoir, butcher
farm, farmer, farming, agriculture, agricultural, grower, rural
crop, rice, corn, vegetable, fruit, harvest > agriculture, plant, seed, farm
fish, fishing, fisherman, fishermen, fisherfolk, fishery, angling, rod
hunt, hunting, game
gun, firearm, weapon, pistol, rifle, shotgun, handgun
business, company, firm, enterprise, corporation, establishment
shop, store, restaurant, cafe, bakery, salon, bar, startup > business, establishment, premises
restaurant, cafe, eatery, catering, takeaway, canteen, bakery, cook > food, sanitary
open, start, set up, launch, incorporate > new, register, start
vendor, seller, hawker, peddler, trader, merchant, dealer, retailer
stall, booth, kiosk, market stand, pitch
alcohol, liquor, beer, wine, spirits
tobacco, cigarette, vape, smoking
signboard, signage, billboard, banner, advertisement, advertising, tarpaulin
scale, weighing scale, weights and measures, calibration
hygiene, sanitary, sanitation
charity, nonprofit, non profit, ngo, not for profit, exempt organisation
cooperative, coop, co op
association, club, society, organisation
import, importation, importer, bring into the country
export, exportation, exporter, sell abroad, ship abroad
customs, duty, tariff
tender, bid, bidding, procurement, government contract, supplier
trademark, trade mark, brand, logo
patent, invention
internet, broadband, wifi
chemical, hazardous, toxic, dangerous
inspect, inspection, audit
river, creek, stream, canal, waterway, watercourse
clogged, silt, desilting > dredging, drainage, cleaning
grass, weeds, lawn, mowing, overgrown, vegetation
well, borehole, groundwater
elevator, lift, escalator, boiler, generator, aircon, air conditioning > mechanical, machinery
solar, solar panel, wind turbine > renewable, energy
insulation, heat pump, weatherization > energy
mortgage, home loan, housing loan
squatter, informal settler, resettlement
council house, public housing, social housing, affordable housing
nightclub, pub, tavern, bar > alcohol, entertainment
gambling, betting, casino, lottery, raffle, bingo, gaming
hotel, motel, lodging, accommodation, guest house, short term rental
yard sale, garage sale, car boot sale
playground, picnic, camping, campsite > park, recreation
train, rail, railway, subway, metro
fare, travel card, bus pass, transit pass
fireworks, pyrotechnics, explosives
mining, quarry, mineral, gravel
microchip, chip
wildlife, wild animal, endangered species
graffiti, vandalism`;
