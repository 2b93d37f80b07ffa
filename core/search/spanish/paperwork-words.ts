/** What people do with papers, the papers themselves, and money owed or paid. */
export const PAPERWORK_WORDS = `
renovar, renovación, renuevo, revalidar, revalidación, refrendo, refrendar, resello
vencido, vencida, venció, vence, vencer, caducado, caducada, caducó, expiró, expirado > renovación, prórroga
prórroga, prorrogar, extender, extensión, ampliar, ampliación, alargar
reposición, reponer, repongo, duplicado, reimpresión, reemplazo, reexpedición
perdí, perdió, perdido, perder, pérdida, extravié, extravió, extraviado, robaron, robado, deteriorado, dañado, dañó, roto, rompió > reposición, duplicado, pérdida, extravío
robo, robaron, robado, hurto, asalto, asaltaron, sustracción
copia, fotocopia, testimonio, compulsa
cambiar, cambio, modificar, modificación, actualizar, actualización
corregir, corrijo, corrección, rectificar, rectificación, enmienda, aclaración, subsanar
error, equivocado, mal escrito, incorrecto > rectificación, corrección, modificación
cancelar, cancelación, anular, anulación, baja, dar de baja, revocar, revocación
cerrar, cierro, cierre, clausura, cese, disolución, liquidación
cerrar, cierre, quitar, eliminar, borrar, terminar > cancelación, baja
inscribir, inscripción, registrar, registro, alta, dar de alta, matricular, matrícula
apuntar, apuntarme, anotar, anotarme, afiliar, afiliación > inscripción, registro
consultar, consulta, verificar, verificación, revisar, comprobar, checar, averiguar
seguimiento, estado, estatus, rastrear, avance
cita, turno, cita previa, agendar, reservar, reserva
apelar, apelación, recurso, impugnar, impugnación, recurrir, alegación, inconformidad
queja, quejarme, reclamo, reclamación, reclamar, denuncia, denunciar, reportar, reporte
traspaso, traspasar, transferencia, transferir, cambio de propietario, cambio de dueño, cambio de titular, cesión
vendí, compré > traspaso, transferencia, compraventa
dueño, propietario, titular
permiso, licencia, autorización, habilitación
permiso, licencia > aval, aprobación
certificado, certificación, constancia
acta, partida, comprobante, justificante, carta, comprobar, demostrar > certificado, constancia
acta, partida
carné, carnet, credencial, tarjeta, cédula, gafete
documento de identidad, identificación, cédula de identidad, carnet de identidad, dni, dpi, dui, ine, cédula de ciudadanía
carnet, carné, cédula > identificación, identidad, licencia
exención, exoneración, exonerar, exento, eximir, dispensa, franquicia, no pagar
descuento, rebaja, bonificación, reducción, condonación
ayuda, apoyo, asistencia, auxilio
subsidio, subvención, bono, ayuda económica, aporte económico, prestación, incentivo, transferencia monetaria
dinero, plata, efectivo > económico, pago, subsidio, bono
préstamo, crédito, financiamiento, financiación
pagar, pago, abonar, abono
costo, precio, tarifa, tasa, arancel, cuesta
cuotas, plazos, convenio de pago, facilidades de pago, plan de pagos, fraccionamiento, aplazamiento
deuda, adeudo, mora, moroso, saldo, estado de cuenta
solvencia, paz y salvo, libre deuda, no adeudo, finiquito, estar al corriente
devolución, devolver, devuelvan, reembolso, reintegro
multa, infracción, sanción, comparendo, remisión, papeleta, fotomulta
factura, recibo, boleta, comprobante, facturación
impuesto, tributo, tributario, contribución, fiscal, arbitrio
declaración de renta, impuesto sobre la renta, isr, irpf, impuesto a las ganancias
iva, impuesto al valor agregado, impuesto sobre el valor añadido, igv
nit, rfc, ruc, rut, cuit, nif, identificación tributaria, identificación fiscal, registro de contribuyentes
predial, impuesto predial, ibi, iusi, impuesto inmobiliario, impuesto sobre inmuebles
sueldo, salario, remuneración, nómina, planilla
quiebra, insolvencia, bancarrota
visa, visado
pasaporte > documento de viaje
residencia, residente, radicación, permanencia
nacionalidad, ciudadanía, naturalización, nacionalizarme, nacionalización
extranjero, inmigrante, migrante, extranjería, migratorio
extranjero, exterior, otro país, fuera del país, internacional
viajar, viaje, salir del país, salida del país
asilo, refugio, refugiado, protección internacional
deportado, retornado, repatriado, repatriación
consulado, consular, embajada
apostilla, apostillar, legalizar, legalización, auténtica, autenticación, autenticar, pases de ley
antecedentes penales, récord criminal, récord policial, antecedentes judiciales, antecedentes policiales, antecedentes policíacos, pasado judicial, hoja de delincuencia, buena conducta
abogado, defensor, asesoría legal, asesoría jurídica, asistencia jurídica
legal, jurídico
notario, escribano, notarial, notaría
juzgado, tribunal, juez, judicial, juicio
demanda, demandar > denuncia, judicial
cárcel, prisión, preso, reo, recluso, privado de libertad, penitenciario, reclusorio
estafa, estafaron, fraude, engaño, timo
estafaron, cobro indebido, defectuoso, garantía > queja, consumidor
votar, voto, elecciones, electoral, votante
empadronar, empadronamiento, padrón, censo
transparencia, información pública, acceso a la información
domicilio, dirección, residencia
mudé, mudanza, mudarme > cambio de domicilio, traslado, domicilio
teléfono, celular, móvil, telefonía
correo, email, correo electrónico
contraseña, clave, password, pin
olvidé > recuperar, recuperación, restablecer
usuario, cuenta, acceso
internet, virtual, electrónico, digital, web
foto, fotografía
apellido > nombre
renta, ingresos, ganancias
gratis, gratuito, sin costo
gratis, gratuito > exoneración, exención
entrada, ingreso, acceso, admisión
boleto, billete, pasaje, tiquete
cobrar, cobro, percibir
calcular, cálculo, calculadora, simulador, simular
reactivar, reactivación, rehabilitar, desbloquear, desbloqueo
bloquear, bloqueo, suspender, suspensión
embargo, embargaron, retención
tardío, extemporáneo, fuera de plazo, atrasado
primera vez, primera, inicial
poder notarial, carta poder, mandato, apoderado, representante legal
traducir, traducción, traductor, intérprete
estadística, datos, cifras, indicadores
ley, norma, reglamento, decreto, ordenanza, normativa
edicto, diario oficial, boletín oficial, gaceta > publicación
soborno, mordida, coima, corrupción
orden de alejamiento, orden de restricción, medida de protección
desaparecido, desaparición, persona extraviada
mediación, conciliación, arbitraje
banco, bancario, financiero
remesa, giro, envío de dinero
cámara, video, videovigilancia`;
