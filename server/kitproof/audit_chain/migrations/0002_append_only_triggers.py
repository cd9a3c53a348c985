from django.db import migrations

CREATE_TRIGGERS_SQL = """
CREATE FUNCTION reject_audit_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = TG_TABLE_NAME || ' rows cannot be updated';
END $$;

CREATE FUNCTION reject_audit_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (
        SELECT FROM audit_auditcheckpoint WHERE organisation_id = OLD.organisation_id AND sequence >= OLD.sequence
    ) THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'audit entry ' || OLD.sequence || ' is above the retention checkpoint';
    END IF;
    RETURN OLD;
END $$;

CREATE TRIGGER reject_update BEFORE UPDATE ON audit_auditentry FOR EACH ROW EXECUTE FUNCTION reject_audit_update();
CREATE TRIGGER reject_update BEFORE UPDATE ON audit_auditpayload FOR EACH ROW EXECUTE FUNCTION reject_audit_update();
CREATE TRIGGER reject_delete BEFORE DELETE ON audit_auditentry FOR EACH ROW EXECUTE FUNCTION reject_audit_delete();
"""

DROP_TRIGGERS_SQL = "DROP FUNCTION reject_audit_update, reject_audit_delete CASCADE"


class Migration(migrations.Migration):
    dependencies = [("audit", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGERS_SQL, DROP_TRIGGERS_SQL)]
