<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Weekly summary</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f1f2f3; color: #2e2929; font: 15px/1.45 Arial, sans-serif">
    <div style="max-width: 560px; margin: auto; padding: 24px 20px; border-radius: 14px; background: #ffffff; word-break: break-word">
      <p style="margin: 0 0 16px; color: #006ec2; font-size: 22px; font-weight: bold">Kitproof</p>
      <h1 style="margin: 0; font-size: 20px">Weekly summary</h1>
      <p style="margin: 0 0 16px; color: #5e5e5e">{{ organisation_name }} · {{ date }}</p>

      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout: fixed">
        <tr>
          {% for tile in tiles %}
            {% if not forloop.first %}<td width="8"></td>{% endif %}
            <td
              align="center"
              style="padding: 12px 4px; border-radius: 12px; font-weight: bold;
                {% if tile.count %}background: {{ tile.background }}; color: {{ tile.color }}
                {% else %}background: #f1f2f3; color: #5e5e5e{% endif %}">
              <div style="font-size: 26px; line-height: 1.2">{{ tile.count|floatformat:"0g" }}</div>
              <div style="font-size: 13px">{{ tile.label }}</div>
            </td>
          {% endfor %}
        </tr>
      </table>

      {% for section in sections %}
        <h2 style="margin: 24px 0 8px; font-size: 17px">
          {{ section.title }}
          <span style="color: #5e5e5e; font-weight: normal">({{ section.row_count|floatformat:"0g" }})</span>
        </h2>
        {% for item in section.items %}
          <div style="padding: 8px 0; border-top: 1px solid #e3e3ed">
            <div>{{ item.name }}</div>
            <div style="color: #5e5e5e; font-size: 13px">{{ item.details|join:" · " }}</div>
          </div>
        {% endfor %}
        {% if section.omitted_count %}
          <div style="padding-top: 8px; border-top: 1px solid #e3e3ed; font-size: 14px; font-weight: bold">
            and {{ section.omitted_count|floatformat:"0g" }} more in Kitproof
          </div>
        {% endif %}
      {% empty %}
        <p style="margin: 16px 0 0; padding: 16px; border-radius: 12px; background: #e4f6ec; color: #0b7a4b">
          Nothing is out of service or overdue, and nothing expires in the next 30 days.
        </p>
      {% endfor %}

      <div style="margin-top: 24px; padding: 16px; border-radius: 12px; background: #f1f2f3; font-size: 14px">
        <strong>Audit trail entry {{ head_sequence }}, fingerprint</strong>
        <div style="margin: 6px 0; font-family: Menlo, Consolas, monospace; font-size: 13px">{{ head_hash }}</div>
        <div style="color: #5e5e5e; font-size: 13px">
          Keep this email. To confirm later that the audit trail has not been rewritten, enter both under
          More › Audit trail › Check a PDF.
        </div>
      </div>
    </div>
    <p style="max-width: 560px; margin: 16px auto 0; color: #5e5e5e; font-size: 13px; text-align: center">
      You get this each week as a supervisor or admin.
      <a href="{{ unsubscribe_url }}" style="color: #006ec2">Turn it off</a>
    </p>
  </body>
</html>
