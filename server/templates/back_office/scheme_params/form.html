{% extends "back_office/layout.html" %}
{% import "back_office/macros/ui.html" as ui %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/editor.html" as editor %}

{% block title %}Параметры на {% if let Some(params) = stored %}{{ params.year }}{% else %}новый{% endif %} год{% endblock %}
{% block back %}{{ ui::back_link("/back-office/scheme-params", "Параметры НИС") }}{% endblock %}

{% block content %}
{% call editor::record_form(form, class="narrow") %}
  {% if let Some(params) = stored %}{{ editor::origin_notice(params.origin) }}{% endif %}
  <section class="card stack">
    <div class="field-grid">
      {% if stored.is_none() %}{{ fields::text(form, "year", "Год", inputmode="numeric", hint="Параметры действуют с 1 января") }}{% endif %}
      {{ fields::text(form, "annualContributionRub", "Накопительный взнос за год", unit="₽", inputmode="decimal", hint="Копейки округляются до рубля") }}
    </div>
    <div class="field-grid">
      {{ fields::text(form, "maxAgeYears", "Предельный возраст, лет", inputmode="numeric", hint="К этому возрасту кредит должен быть погашен") }}
      {{ fields::text(form, "minMembershipYears", "Минимальный стаж в НИС, лет", inputmode="numeric", hint="После него появляется право на заём") }}
    </div>
  </section>
  {{ editor::action_bar(stored.is_some()) }}
{% endcall %}
{% if let Some(params) = stored %}
  {{ ui::confirm_dialog("delete", "/back-office/scheme-params/{}/delete"|format(params.year), "Удалить параметры?", "Калькулятор возьмёт параметры последнего из оставшихся годов. Если таких нет, он перестанет работать.", "Удалить") }}
{% endif %}
{% endblock %}
